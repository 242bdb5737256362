import { addListener, setItems } from 'expo-quick-actions'
import buildConfig from '../../../app.config'
import { createShortcutService } from './createShortcutService'

jest.mock('expo-quick-actions', () => ({
    initial: { id: 'scan', title: 'Scan', params: { href: '/scan' } },
    setItems: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
}))

const SHORTCUTS = [
    { id: 'scan', title: 'Scan', href: '/scan' },
    { id: 'my_tools', title: 'My tools', href: '/my-tools' },
]

it('uses the Android icons that the app config declares', async () => {
    const [, { androidIcons }] = buildConfig().plugins.find(
        ([name]) => name === 'expo-quick-actions',
    )

    await createShortcutService().setShortcuts(SHORTCUTS)

    const [actions] = jest.mocked(setItems).mock.lastCall
    expect(actions.map(({ icon }) => icon)).toEqual(Object.keys(androidIcons))
})

it('logs a failure of the launcher instead of rejecting', async () => {
    const error = new Error('The user is locked')
    jest.mocked(setItems).mockRejectedValueOnce(error)
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn())

    await createShortcutService().setShortcuts(SHORTCUTS)

    expect(warn).toHaveBeenCalledWith('setShortcuts failed', error)
})

it('reports the launch shortcut once', () => {
    const service = createShortcutService()
    const listener = jest.fn()

    service.onOpen(listener)()
    service.onOpen(listener)

    expect(listener.mock.calls).toEqual([['/scan']])
})

it('reports the route of a shortcut that is pressed while the app runs', async () => {
    const service = createShortcutService()
    const listener = jest.fn()
    await service.setShortcuts(SHORTCUTS)
    service.onOpen(listener)
    const [actions] = jest.mocked(setItems).mock.lastCall
    const [emitAction] = jest.mocked(addListener).mock.lastCall

    emitAction(actions[1])

    expect(listener).toHaveBeenLastCalledWith('/my-tools')
})
