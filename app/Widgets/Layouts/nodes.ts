import type { BoxNode, TextNode, WidgetNode } from '@Types/widget';

type Children = (WidgetNode | false | null)[];
type BoxOptions = Partial<Omit<BoxNode, 'type' | 'children'>>;
type TextOptions = Partial<Omit<TextNode, 'type' | 'text'>>;

export function compactNodes(nodes: Children): WidgetNode[] {
  return nodes.flatMap((node) => (node ? [node] : []));
}

export function createRow(nodes: Children, options?: BoxOptions): BoxNode {
  const children = compactNodes(nodes);
  return { type: 'row', children, gap: 4, isFlexible: false, alignItems: 'center', ...options };
}

export function createColumn(nodes: Children, options?: BoxOptions): BoxNode {
  return { ...createRow(nodes), type: 'column', gap: 0, alignItems: 'flex-start', ...options };
}

export function createText(text: string, options?: TextOptions): TextNode {
  const defaults = { fontSize: 12, weight: 'regular', tone: 'normal', maxLineCount: 1 } as const;
  return { type: 'text', text, ...defaults, ...options };
}
