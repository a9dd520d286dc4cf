export interface Drawing {
  /** Under assets/, without scale or extension. */
  path: string;
  /** A whole SVG element. The picture takes its size. */
  svg: string;
  scales: readonly number[];
}

export const SCREEN_SCALES = [1, 2, 3] as const;

/** A square whose origin is its centre, `span` drawing units across. */
export function centredSvg(size: number, content: string, span: number = size): string {
  const viewBox = [-span / 2, -span / 2, span, span].join(' ');
  return `<svg width="${size}" height="${size}" viewBox="${viewBox}"
    stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
}
