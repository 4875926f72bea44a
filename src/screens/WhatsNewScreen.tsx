import React from 'react'

const WhatsNewScreen: React.FC = () => null

export default WhatsNewScreen
