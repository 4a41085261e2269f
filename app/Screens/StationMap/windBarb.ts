const SHAFT_START = 10;
const SHAFT_END = 26;
const FEATHER_LENGTH = 8;
const FEATHER_SPACING = 3.5;
const MAX_SPEED_KT = 145;

/**
 * Returns the SVG path of a barb for a north wind, around the origin. The speed is rounded to 5 kt:
 * a pennant is 50 kt, a full feather 10 kt and a half feather 5 kt.
 */
export function buildWindBarbPath(speedKt: number): string {
  let remainingKt = Math.min(MAX_SPEED_KT, Math.round(speedKt / 5) * 5);
  // A single half feather is inset, so that it is not read as a full one.
  let y = remainingKt === 5 ? FEATHER_SPACING - SHAFT_END : -SHAFT_END;
  const commands = [`M0 ${-SHAFT_START}V${-SHAFT_END}`];
  for (; remainingKt >= 50; remainingKt -= 50, y += 2 * FEATHER_SPACING) {
    commands.push(`M0 ${y}h${FEATHER_LENGTH}L0 ${y + FEATHER_SPACING}Z`);
  }
  for (; remainingKt > 0; remainingKt -= 10, y += FEATHER_SPACING) {
    const length = remainingKt >= 10 ? FEATHER_LENGTH : FEATHER_LENGTH / 2;
    commands.push(`M0 ${y}l${length} ${-length * 0.3}`);
  }
  return commands.join('');
}
