import React from 'react'

const WelcomeScreen: React.FC = () => null

export default WelcomeScreen
