import type { Hue } from '@Constants/colors';
import type { IconName } from '@Types/icon';

interface TopicAppearance {
  icon: IconName;
  hue: Hue;
}

const APPEARANCES: Record<string, TopicAppearance> = {
  discussions: { icon: 'chatbubbles', hue: 'teal' },
  'storm-outlooks': { icon: 'thunderstorm', hue: 'red' },
  'aviation-graphics': { icon: 'airplane', hue: 'indigo' },
  tropical: { icon: 'aperture', hue: 'pink' },
  flooding: { icon: 'water', hue: 'blue' },
  winter: { icon: 'snow', hue: 'purple' },
  fire: { icon: 'flame', hue: 'orange' },
  climate: { icon: 'earth', hue: 'green' },
  lightning: { icon: 'flash', hue: 'yellow' },
  'space-weather': { icon: 'planet', hue: 'magenta' },
};

/** The server can add a topic that this version of the app does not know. */
export function getTopicAppearance(topicId: string): TopicAppearance {
  return APPEARANCES[topicId] ?? { icon: 'newspaper', hue: 'gray' };
}
