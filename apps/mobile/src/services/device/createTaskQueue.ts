type Task = () => Promise<void>

/** Returns a function that runs `task` after all earlier tasks have settled. */
export function createTaskQueue(): (task: Task) => Promise<void> {
    let lastTask: Promise<unknown> = Promise.resolve()
    return (task) => {
        const result = lastTask.then(task)
        lastTask = result.catch(() => null)
        return result
    }
}
