import { TEST_LOGINS } from '@tapcrib/dev/test-logins'
import type { Role } from '@tapcrib/domain'
import { toFailure } from '@tapcrib/mobile/api/ApiError'
import { useState, useTransition, type ReactNode } from 'react'
import useSWR from 'swr'
import { openPhoneStorage, type PhoneStorage } from '../device/storage'
import { loadPreferences, savePreferences } from '../preferences'
import type { PreviewPhone } from '../previewPhone'
import { Icon } from './Icon'
import { createSession, fetchLatestMessage, fetchMemberEmail } from './requests'
import { Section } from './Section'

const POLL_INTERVAL_MS = 1000
const EMPTY_PHONE_NAME = 'empty'

const LABEL_BY_ROLE: Record<Role, string> = {
    owner: 'Owner',
    admin: 'Admin',
    office: 'Office worker',
    site: 'Site worker',
}

interface AccountSectionProps {
    readonly phone: PreviewPhone
}

export function AccountSection({ phone }: AccountSectionProps): ReactNode {
    const [phoneName, setPhoneName] = useState(
        () => loadPreferences().phoneName,
    )
    const [errorMessage, setErrorMessage] = useState<string | null>(null)
    const [isSwitching, startTransition] = useTransition()
    const { data: message } = useSWR(
        'latest-message',
        () => fetchLatestMessage(),
        {
            refreshInterval: POLL_INTERVAL_MS,
            dedupingInterval: 0,
        },
    )

    function switchPhone(
        name: string,
        prepareStorage: (storage: PhoneStorage) => Promise<void>,
    ): void {
        setErrorMessage(null)
        startTransition(async () => {
            try {
                await prepareStorage(openPhoneStorage(name))
                savePreferences({ phoneName: name })
                setPhoneName(name)
                void phone.restartApp()
            } catch (error) {
                setErrorMessage(toFailure(error).message)
            }
        })
    }

    return (
        <Section icon="account-outline" title="Sign in as">
            <div className="logins">
                {Object.values(TEST_LOGINS).map(
                    ({ role, displayName, email }) => (
                        <button
                            key={role}
                            title={email}
                            aria-pressed={email === phoneName}
                            disabled={isSwitching}
                            onClick={() => {
                                switchPhone(email, (storage) =>
                                    ensureSession(storage, email),
                                )
                            }}
                        >
                            {LABEL_BY_ROLE[role]}
                            <small>{displayName}</small>
                        </button>
                    ),
                )}
            </div>
            {errorMessage && <p role="alert">Sign-in failed: {errorMessage}</p>}
            <div className="row">
                <small>Each person has their own phone.</small>
                <button
                    disabled={isSwitching}
                    onClick={() => {
                        switchPhone(EMPTY_PHONE_NAME, (storage) =>
                            storage.deleteAll(),
                        )
                    }}
                >
                    <Icon name="cellphone-arrow-down" />
                    New phone
                </button>
            </div>
            <div className="row inset">
                <span>
                    Latest sign-in code
                    <small>{message?.to ?? 'No email sent yet'}</small>
                </span>
                <output className="code" aria-label="Latest sign-in code">
                    {message?.code}
                </output>
            </div>
        </Section>
    )
}

/** Keeps a valid session, because the server limits the codes per address. */
async function ensureSession(
    storage: PhoneStorage,
    email: string,
): Promise<void> {
    const storedToken = await storage.loadToken()
    if (storedToken && (await fetchMemberEmail(storedToken)) === email) {
        return
    }
    const token = await createSession(email)
    await storage.deleteAll()
    await storage.saveInitialSession({ email, token })
}
