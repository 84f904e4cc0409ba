import { execFileSync } from 'node:child_process';
import { StyleSheet } from 'react-native';

const hostsOf = view => (typeof view.type === 'string' ? [view] : view.children.flatMap(hostsOf));

/**
 * Lays a rendered row out with Yoga, the phones' engine, which flexes otherwise than CSS. For each
 * width that its text may want, gives a map from each view to its left and right edge.
 */
export function layOut(row, width, textWidths) {
  const views = [];
  const describe = view => ({
    id: views.push(view) - 1,
    isText: view.type === 'Text',
    style: StyleSheet.flatten(view.props.style) ?? {},
    children: view.type === 'View' ? view.children.flatMap(hostsOf).map(describe) : [],
  });
  const job = JSON.stringify({ row: describe(row), width, textWidths });
  const output = execFileSync(process.execPath, ['--import=tsx', `${__dirname}/runYoga.ts`, job]);
  return JSON.parse(output).map(edges => new Map(edges.map((each, id) => [views[id], each])));
}
