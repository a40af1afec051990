import { createContext, use, type JSX } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
// The library's public preview needs Android. This is the function that feeds its native renderer.
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { SvgXml } from 'react-native-svg';
import type { WidgetSize } from '../../native/androidWidgets/views/layout';

type Length = number | 'match_parent';
type Edges = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** The subset of the library's native tree that the widgets produce. */
interface WidgetNode {
  readonly type: 'LinearLayoutWidget' | 'FrameLayoutWidget' | 'TextWidget' | 'SvgWidget';
  readonly children: readonly WidgetNode[];
  readonly props: Partial<{
    width: Length;
    height: Length;
    weight: number;
    margin: Edges;
    padding: Edges;
    backgroundColor: string;
    borderRadius: { topLeft: number };
    accessibilityLabel: string;
    orientation: 'HORIZONTAL' | 'VERTICAL';
    gravity: number;
    separator: { size: number };
    text: string;
    color: string;
    fontSize: number;
    fontFamily: string;
    maxLines: number;
    svgString: string;
    clickActionData: { uri?: string };
  }>;
}

// The bits of android.view.Gravity.
const HORIZONTAL_GRAVITY = { mask: 0x07, center: 0x01 };
const VERTICAL_GRAVITY = { mask: 0x70, center: 0x10 };

function getAlignment(gravity: number, { mask, center }: typeof HORIZONTAL_GRAVITY) {
  return (gravity & mask) === center ? 'center' : 'flex-start';
}

function getBoxStyle({ props }: WidgetNode): ViewStyle {
  const { width, height, weight = 0, margin, padding } = props;
  return {
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    maxWidth: '100%',
    flexGrow: weight,
    flexShrink: weight,
    marginTop: margin?.top,
    marginRight: margin?.right,
    marginBottom: margin?.bottom,
    marginLeft: margin?.left,
    paddingTop: padding?.top,
    paddingRight: padding?.right,
    paddingBottom: padding?.bottom,
    paddingLeft: padding?.left,
    backgroundColor: props.backgroundColor,
    borderRadius: props.borderRadius?.topLeft,
  };
}

function getLinearLayoutStyle({
  props: { orientation, gravity = 0, separator },
}: WidgetNode): ViewStyle {
  const horizontal = getAlignment(gravity, HORIZONTAL_GRAVITY);
  const vertical = getAlignment(gravity, VERTICAL_GRAVITY);
  return orientation === 'HORIZONTAL'
    ? {
        flexDirection: 'row',
        justifyContent: horizontal,
        alignItems: vertical,
        gap: separator?.size,
      }
    : { justifyContent: vertical, alignItems: horizontal, gap: separator?.size };
}

/** Receives the link of a tapped node, as Android's launcher does. */
export const OpenUriContext = createContext<((uri: string) => void) | null>(null);

function NodeView({ node }: { node: WidgetNode }) {
  const openUri = use(OpenUriContext);
  const uri = node.props.clickActionData?.uri;
  const tapProps = uri && {
    onStartShouldSetResponder: () => true,
    onResponderRelease: () => openUri?.(uri),
  };
  const { text = '', maxLines, color, fontSize, fontFamily, svgString = null } = node.props;
  const boxStyle = getBoxStyle(node);
  switch (node.type) {
    case 'TextWidget':
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={maxLines}
          style={{ maxWidth: '100%', flexShrink: 0, color, fontSize, fontFamily }}
        >
          {/* Unlike a browser, a TextView keeps a leading space and the height of an empty line. */}
          {text.replace(/^( |$)/, '\u00A0')}
        </Text>
      );
    case 'SvgWidget':
      return (
        <View style={boxStyle}>
          <SvgXml xml={svgString} width="100%" height="100%" />
        </View>
      );
    case 'FrameLayoutWidget':
      return (
        <View style={boxStyle}>
          {node.children.map((child, index) => (
            <View key={index} style={StyleSheet.absoluteFill}>
              <NodeView node={child} />
            </View>
          ))}
        </View>
      );
    case 'LinearLayoutWidget':
      return (
        <View {...tapProps} style={[boxStyle, getLinearLayoutStyle(node)]}>
          {node.children.map((child, index) => (
            <NodeView key={index} node={child} />
          ))}
        </View>
      );
  }
}

/** Draws a react-native-android-widget element with React Native views. */
export function AndroidWidgetView({ widget, size }: { widget: JSX.Element; size: WidgetSize }) {
  // The library's type names the components, but the tree holds their native class names.
  const root = buildWidgetTree(widget) as unknown as WidgetNode;
  return (
    <View accessible role="img" aria-label={root.props.accessibilityLabel} style={size}>
      <NodeView node={root} />
    </View>
  );
}
