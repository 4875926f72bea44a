import type { Runtime } from './runtime'

/** Tells the analyzer about the app's own playback, and keeps the screen on while either engine runs. */
export function connectEngines({
    analyzerEngine,
    playbackEngine,
    spectrogramEngine,
    services,
}: Runtime): () => void {
    const applyEngineStates = (): void => {
        const isPlaying = playbackEngine.getState().status === 'playing'
        const isCapturing =
            analyzerEngine.getCaptureState().status === 'running'
        analyzerEngine.setPlaybackActive(isPlaying)
        spectrogramEngine.setPlaybackActive(isPlaying)
        services.keepAwake.setActive(isPlaying || isCapturing)
    }

    analyzerEngine.events.on('captureState', applyEngineStates)
    playbackEngine.events.on('state', applyEngineStates)
    return () => {
        analyzerEngine.events.off('captureState', applyEngineStates)
        playbackEngine.events.off('state', applyEngineStates)
    }
}
