import React from 'react'

const AnalyzerScreen: React.FC = () => null

export default AnalyzerScreen
