import {
    SURFACE_FRAME_COUNT,
    SurfaceProjection,
    TILT_RANGE_DEG,
} from '@tonefall/dsp/plots/surface-projection'
import { cross, range } from 'd3-array'

const AREA = { left: 40, top: 20, right: 340, bottom: 420 }

it.each(range(TILT_RANGE_DEG.min, TILT_RANGE_DEG.max + 1, 10))(
    'keeps every corner inside the area at %i°',
    tiltDeg => {
        const projection = new SurfaceProjection(AREA, tiltDeg)

        const corners = cross([0, 1], [0, 1], [0, SURFACE_FRAME_COUNT]).map(
            corner => projection.projectPoint(...corner),
        )

        const isInside = ({ x, y }) =>
            x > AREA.left - 1 &&
            x < AREA.right + 1 &&
            y > AREA.top - 1 &&
            y < AREA.bottom + 1
        expect(corners.filter(corner => !isInside(corner))).toEqual([])
    },
)

it('draws older slices higher and narrower', () => {
    const projection = new SurfaceProjection(AREA, 40)

    const left = projection.projectPoint(0, 0, 50)
    const right = projection.projectPoint(1, 0, 50)

    expect(left.y).toBeLessThan(AREA.bottom)
    expect(right.x - left.x).toBeLessThan(AREA.right - AREA.left)
})
