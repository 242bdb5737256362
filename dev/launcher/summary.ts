import { TEST_LOGINS } from '../test-logins'
import { buildOrigin, type Settings } from './settings'

export function formatSummary({ ports, lanAddress }: Settings): string {
    const metroAddress = lanAddress
        ? buildOrigin(lanAddress, ports.METRO_PORT)
        : 'no local network found; connect to one or set LAN_ADDRESS'
    const loginLines = Object.values(TEST_LOGINS).map(
        ({ role, email, displayName }) =>
            `  ${role.padEnd(8)}${email.padEnd(20)}${displayName}`,
    )
    return `
Tapcrib is running. Ctrl-C stops it.

  Browser preview      ${buildOrigin('localhost', ports.PREVIEW_PORT)}
  Development build    ${metroAddress}
  API                  ${buildOrigin(lanAddress ?? 'localhost', ports.PORT)}
  Latest sign-in code  ${buildOrigin('localhost', ports.SINK_PORT)}/messages/latest

Test logins
${loginLines.join('\n')}
`
}
