import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useId } from 'react';
import { Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { WIDGET_FONTS, WIDGET_RADIUS, WIDGET_TEXT_STYLES } from '@Constants/widgets';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { BoxNode, SvgNode, TextNode, WidgetNode, WidgetSize } from '@Types/widget';

import { buildWidgetView } from '../Layouts/buildWidgetView';
import type { WidgetContent } from '../widgetContent';

/** The line height of Host Grotesk, which Android's widget text also has. */
const LINE_HEIGHT_RATIO = 1.33;

function NodeText({ text, fontSize, weight, tone, maxLineCount }: TextNode): ReactNode {
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      style={[WIDGET_TEXT_STYLES[tone], { fontFamily: WIDGET_FONTS[weight], fontSize, lineHeight }]}
    >
      {text}
    </Text>
  );
}

function NodeSvg({ xml, width, height }: SvgNode): ReactNode {
  // Differently colored copies of one icon must not share gradient IDs.
  const scopedXml = xml.replace(/ id="|url\(#/g, `$&${useId()}`);
  return <SvgXml xml={scopedXml} width={width} height={height} />;
}

function NodeBox({ type, children, gap, isFlexible, alignItems, width }: BoxNode): ReactNode {
  return (
    <View
      style={[
        { flexDirection: type, gap, alignItems, width: type === 'row' ? '100%' : width },
        isFlexible && { flex: 1 },
      ]}
    >
      {children.map(renderNode)}
    </View>
  );
}

function renderNode(node: WidgetNode, key: number): ReactNode {
  if (node.type === 'svg') return <NodeSvg key={key} {...node} />;
  return node.type === 'text' ? <NodeText key={key} {...node} /> : <NodeBox key={key} {...node} />;
}

interface WidgetCanvasProps {
  content: WidgetContent;
  size: WidgetSize;
}

/** Draws a widget's layout inside the app. */
export function WidgetCanvas({ content, size }: WidgetCanvasProps): ReactNode {
  const { isHighContrast, textScale } = useTheme();
  const options = { size, now: useNow(), units: useUnits(), isHighContrast, textScale };
  const view = buildWidgetView(content, options);
  return (
    <LinearGradient
      accessible
      testID="widget-preview"
      role="img"
      aria-label={view.accessibilityLabel}
      colors={view.gradient}
      style={[
        size,
        { alignItems: 'flex-start', padding: view.padding, borderRadius: WIDGET_RADIUS },
      ]}
    >
      {view.rows.map(renderNode)}
    </LinearGradient>
  );
}
