const VERTEX_COUNT = 16;

interface StarOptions {
  centerX: number;
  centerY: number;
  radius: number;
  innerRatio?: number;
}

/** The SVG path of the eight-pointed star that is the app's motif. */
export function createStarPath({
  centerX,
  centerY,
  radius,
  innerRatio = 0.82,
}: StarOptions): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    const x = centerX + distance * Math.sin(angle);
    const y = centerY - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
