import type { PreviewControls } from './preview-controls'

const appFrame = document.querySelector<HTMLIFrameElement>('#app')!
const statusText = document.querySelector('#status')!

function getInput(id: string): HTMLInputElement {
    return document.querySelector(`#${id}`)!
}

function connectToolbar(controls: PreviewControls): void {
    const modelStatus = controls.hasModel
        ? 'Recognition: YAMNet.'
        : 'The model file is missing, so the labels are scripted. Set YAMNET_MODEL_PATH and restart.'
    statusText.textContent = modelStatus

    getInput('demo').onchange = () => controls.selectDemoSignal()
    getInput('microphone').onchange = () => controls.selectMicrophone()
    getInput('wav').onclick = () => getInput('wav-file').click()
    getInput('wav-file').onchange = async () => {
        const [file] = getInput('wav-file').files!
        try {
            await controls.selectWavFile(
                new Uint8Array(await file.arrayBuffer()),
                true,
            )
            statusText.textContent = `${modelStatus} Playing ${file.name}.`
        } catch {
            statusText.textContent = `${file.name} is not a readable audio file.`
        }
        getInput('wav-file').value = ''
    }
    getInput('denial').onchange = () =>
        controls.setPermission(
            getInput('denial').checked ? 'blocked' : 'granted',
        )
    getInput('call').onchange = () => {
        if (getInput('call').checked) {
            controls.interruptCapture('call')
            controls.interruptPlayback('call')
        } else {
            controls.endInterruption()
        }
    }
}

window.addEventListener('message', ({ data }) => {
    if (data === 'previewready') {
        connectToolbar(appFrame.contentWindow!.previewControls)
    }
})
