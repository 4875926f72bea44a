import { HOP_SIZE, SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { DeviceError } from '@tonefall/utils/device-error'

const PROCESSOR_NAME = 'block-sender'
const PROCESSOR_SOURCE = `registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    block = new Float32Array(${HOP_SIZE})
    length = 0
    process([[samples = []]]) {
        this.block.set(samples, this.length)
        this.length = (this.length + samples.length) % this.block.length
        if (this.length === 0 && samples.length > 0) this.port.postMessage(this.block)
        return true
    }
})`

function requestUnprocessedStream(): Promise<MediaStream> {
    return navigator.mediaDevices.getUserMedia({
        audio: {
            autoGainControl: false,
            echoCancellation: false,
            noiseSuppression: false,
        },
    })
}

/** Opens the browser's microphone without voice processing. Returns the function that closes it. */
export async function openBrowserMicrophone(
    onSamples: (samples: Float32Array) => void,
): Promise<() => void> {
    // The stream discards its samples until it is connected, so the graph is built first.
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ })
    await context.audioWorklet.addModule(
        URL.createObjectURL(
            new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }),
        ),
    )
    const sender = new AudioWorkletNode(context, PROCESSOR_NAME, {
        numberOfOutputs: 0,
    })
    const stream = await requestUnprocessedStream().catch((error: Error) => {
        context.close()
        throw new DeviceError(
            error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
            error.message,
        )
    })
    sender.port.onmessage = ({ data }) => onSamples(data)
    context.createMediaStreamSource(stream).connect(sender)
    // Without a user gesture, a context that predates the stream starts suspended.
    context.resume()

    return () => {
        sender.port.onmessage = null
        stream.getTracks().forEach(track => track.stop())
        context.close()
    }
}
