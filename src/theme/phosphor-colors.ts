/** The oscilloscope looks the same in both themes. */
export const phosphorColors = {
    bezel: '#121212',
    bezelEdge: '#ffffff14',
    screenCenter: '#0d3016',
    screenEdge: '#04120a',
    glow: '#40dd50',
    beam: '#d9ffde',
    text: '#6bf07a',
    shadow: '#000000',
    reflection: '#ffffff',
}
