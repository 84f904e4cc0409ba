// A process of its own, since jest cannot load Yoga. It reads only the styles that act sideways.
import { Edge, Errata, FlexDirection, Gutter, loadYoga } from 'yoga-layout/load';

const { row, width, textWidths } = JSON.parse(process.argv[2]);

void loadYoga().then(Yoga => {
  const config = Yoga.Config.create();
  // As React Native runs it.
  config.setErrata(Errata.All);

  function layOut(textWidth) {
    const nodes = [];
    function build({ id, isText, style, children }) {
      const node = (nodes[id] = Yoga.Node.create(config));
      node.setFlexDirection(
        style.flexDirection === 'row' ? FlexDirection.Row : FlexDirection.Column,
      );
      node.setFlex(style.flex);
      node.setFlexGrow(style.flexGrow);
      node.setFlexShrink(style.flexShrink);
      node.setFlexBasis(style.flexBasis);
      node.setWidth(style.width);
      node.setMinWidth(style.minWidth);
      node.setMaxWidth(style.maxWidth);
      node.setPadding(Edge.Horizontal, style.paddingHorizontal ?? style.padding);
      node.setMargin(Edge.Horizontal, style.marginHorizontal ?? style.margin);
      node.setGap(Gutter.Column, style.columnGap ?? style.gap);
      if (isText) {
        node.setMeasureFunc(room => ({ width: room < textWidth ? room : textWidth, height: 20 }));
      }
      children.forEach((child, index) => node.insertChild(build(child), index));
      return node;
    }
    build(row).calculateLayout(width);
    const leftOf = node => (node ? node.getComputedLeft() + leftOf(node.getParent()) : 0);
    return nodes.map(node => ({
      left: leftOf(node),
      right: leftOf(node) + node.getComputedWidth(),
    }));
  }

  console.log(JSON.stringify(textWidths.map(layOut)));
});
