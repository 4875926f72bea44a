import App from '@tonefall/App'
import React from 'react'
import { createRoot } from 'react-dom/client'

import { createPreview } from './preview-services'

const { services, controls } = await createPreview(
    new URLSearchParams(location.search),
)

window.previewControls = controls
window.parent.postMessage('previewready', location.origin)
createRoot(document.getElementById('root')!).render(<App services={services} />)
