import type { JSX } from 'react';
import { type ColorProp, FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { WIDGET_FONTS, WIDGET_RADIUS, WIDGET_TEXT_STYLES } from '@Constants/widgets';
import type { BoxNode, TextNode, WidgetNode, WidgetView } from '@Types/widget';

function renderText(node: TextNode, key: number): JSX.Element {
  return (
    <TextWidget
      key={key}
      text={node.text}
      maxLines={node.maxLineCount}
      truncate="END"
      // `fontSize` already includes as much of the system font scale as fits.
      allowFontScaling={false}
      style={{
        ...WIDGET_TEXT_STYLES[node.tone],
        fontFamily: WIDGET_FONTS[node.weight],
        fontSize: node.fontSize,
      }}
    />
  );
}

function renderBox(node: BoxNode, key: number): JSX.Element {
  const isRow = node.type === 'row';
  // LinearLayout adds a weight's share to the base length, so equal shares need a base of 0.
  const baseLength = node.isFlexible ? 0 : 'wrap_content';
  return (
    <FlexWidget
      key={key}
      style={{
        flexDirection: node.type,
        flex: Number(node.isFlexible),
        flexGap: node.gap,
        alignItems: node.alignItems,
        width: isRow ? 'match_parent' : (node.width ?? baseLength),
        height: isRow ? baseLength : 'wrap_content',
      }}
    >
      {node.children.map(renderNode)}
    </FlexWidget>
  );
}

function renderNode(node: WidgetNode, key: number): JSX.Element {
  if (node.type === 'svg') {
    const { xml, width, height } = node;
    return <SvgWidget key={key} svg={xml} style={{ width, height }} />;
  }
  return node.type === 'text' ? renderText(node, key) : renderBox(node, key);
}

export function renderAndroidWidget(view: WidgetView): JSX.Element {
  const [from, to] = view.gradient as readonly [ColorProp, ColorProp];
  return (
    <FlexWidget
      accessibilityLabel={view.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: view.url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: view.padding,
        borderRadius: WIDGET_RADIUS,
        backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' },
      }}
    >
      {view.rows.map(renderNode)}
    </FlexWidget>
  );
}
