import React from 'react'

const SessionScreen: React.FC = () => null

export default SessionScreen
