import { type Runtime, startRuntime } from '@tonefall/store/runtime'
import type { Services } from '@tonefall/types/services'
import React, {
    createContext,
    type PropsWithChildren,
    useEffect,
    useState,
} from 'react'
import { I18nextProvider } from 'react-i18next'
import { Provider as StoreProvider } from 'react-redux'

interface RuntimeProviderProps extends PropsWithChildren {
    services: Services
}

export const RuntimeContext = createContext<Runtime | null>(null)

/** Renders its children once the settings are loaded, so that the first frame has the right theme and language. */
export const RuntimeProvider: React.FC<RuntimeProviderProps> = ({
    services,
    children,
}) => {
    const [runtime, setRuntime] = useState<Runtime | null>(null)

    useEffect(() => startRuntime(services, setRuntime), [services])

    return (
        runtime && (
            <RuntimeContext value={runtime}>
                <StoreProvider store={runtime.store}>
                    <I18nextProvider i18n={runtime.i18n}>
                        {children}
                    </I18nextProvider>
                </StoreProvider>
            </RuntimeContext>
        )
    )
}
