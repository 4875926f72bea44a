/** The oscilloscope looks the same in both themes. */
export const phosphorColors = {
    bezel: '#121212',
    bezelEdge: '#ffffff14',
    screenCenter: '#0e3518',
    screenEdge: '#06190c',
    glow: '#40dd50',
    beam: '#d9ffde',
    text: '#6bf07a',
    shadow: '#000000',
    reflection: '#ffffff',
}
