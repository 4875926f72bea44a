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

/** Opens the browser's microphone without voice processing. Returns the function that closes it. */
export async function openBrowserMicrophone(
    onSamples: (samples: Float32Array) => void,
): Promise<() => void> {
    const stream = await navigator.mediaDevices
        .getUserMedia({
            audio: {
                autoGainControl: false,
                echoCancellation: false,
                noiseSuppression: false,
            },
        })
        .catch((error: Error) => {
            throw new DeviceError(
                error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
                error.message,
            )
        })
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ })
    await context.audioWorklet.addModule(
        URL.createObjectURL(
            new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }),
        ),
    )
    const sender = new AudioWorkletNode(context, PROCESSOR_NAME, {
        numberOfOutputs: 0,
    })
    sender.port.onmessage = ({ data }) => onSamples(data)
    context.createMediaStreamSource(stream).connect(sender)

    return () => {
        sender.port.onmessage = null
        stream.getTracks().forEach(track => track.stop())
        context.close()
    }
}
