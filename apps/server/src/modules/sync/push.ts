import { isRecord, parseAction, type PushResponse } from '@tapcrib/domain'
import type { WriteContext } from '../../context'
import { executeActions } from '../actions/executeActions'

/** Executes the well-formed actions among `inputs`, and returns a result for every input in request order. */
export async function pushActions(
    context: WriteContext,
    inputs: unknown[],
): Promise<PushResponse> {
    const parsedInputs = inputs.map(parseAction)
    const results = await executeActions(
        context,
        parsedInputs
            .filter((parsed) => parsed.isValid)
            .map(({ value }) => value),
    )
    for (const [index, parsed] of parsedInputs.entries()) {
        if (!parsed.isValid) {
            results.splice(index, 0, {
                id: findActionId(inputs[index]),
                status: 'invalid',
                fields: parsed.fields,
            })
        }
    }
    return { results }
}

function findActionId(input: unknown): string | null {
    return isRecord(input) && typeof input.id === 'string' ? input.id : null
}
