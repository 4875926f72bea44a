import type { NavigatorScreenParams } from '@react-navigation/native'

export type TabParamList = {
    Analyzer: undefined
    Tuner: undefined
    Generator: undefined
    Art: undefined
    Log: undefined
}

export type RootStackParamList = {
    Welcome: undefined
    Tabs: NavigatorScreenParams<TabParamList> | undefined
    Settings: undefined
    SoundFilter: undefined
    Export:
        | { sessionId?: string; kind?: 'spectrum' | 'spl' | 'detections' }
        | undefined
    Session: { sessionId: string }
    RoomTest: undefined
    WhatsNew: undefined
    About: undefined
    Licenses: undefined
}

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}
