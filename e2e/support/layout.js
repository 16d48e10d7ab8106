const inspectChart = () => {
  const band = document.querySelector('[data-testid=reference-band]');
  const chart = band.closest('[role=img]').parentElement;
  const [bounds, plot] = [chart, band].map((part) => part.getBoundingClientRect());
  const inkOf = (part) => {
    const { left, right, top, bottom, width, height } = part.getBoundingClientRect();
    return { text: part.textContent, left, right, width, height, top: top + height / 8, bottom: bottom - height / 8 };
  };
  // A zoomed chart keeps its surroundings ready, out of sight.
  const isInSight = (part) => {
    let pane = part.parentElement;
    while (getComputedStyle(pane).overflow !== 'hidden') pane = pane.parentElement;
    const [inner, outer] = [part, pane].map((element) => element.getBoundingClientRect());
    return inner.right > outer.left && inner.left < outer.right;
  };
  const shown = (selector) => [...chart.querySelectorAll(selector)].filter(isInSight).map(inkOf);
  const pointsAlong = (line) =>
    Array.from({ length: line.getTotalLength() / 4 }, (_, index) => {
      const { x, y } = line.getPointAtLength(4 * index).matrixTransform(line.getScreenCTM());
      return { left: x - 1, right: x + 1, top: y - 1, bottom: y + 1, text: 'the line' };
    }).filter(({ left, right }) => left > plot.left && right < plot.right);
  return {
    bounds: bounds.toJSON(),
    labels: shown('[dir=auto][aria-hidden]').filter(({ text }) => /\w/.test(text)),
    marks: shown('[data-testid$=-marker] > *, [data-testid$=-dot]'),
    keyButton: inkOf(document.querySelector('[data-testid=chart-key] > *')),
    lines: [
      ...[plot.top, plot.bottom].map((y) => ({ ...plot.toJSON(), top: y, bottom: y, text: "the band's edge" })),
      ...[...chart.querySelectorAll('[data-testid=curve-run], [data-testid=week-average]')].flatMap(pointsAlong),
    ],
  };
};

/** The boxes of the labels, the markers and dots, and the lines of the chart on screen. */
exports.chartParts = (page) => page.evaluate(inspectChart);

/** In words, each label that leaves the chart, or meets another, a marker, a dot, the line or the band's edge. */
exports.labelFaults = async (page) => {
  const { bounds, labels, marks, lines, keyButton } = await exports.chartParts(page);
  const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const leaves = ({ left, right, top, bottom }) =>
    left < bounds.left || right > bounds.right || top < bounds.top || bottom > bounds.bottom;
  if (labels.length < 5) return ['the chart lacks labels'];
  return labels.flatMap((label, index) => [
    ...[...labels.slice(index + 1), ...marks, ...lines, { ...keyButton, text: "the key's button" }]
      .filter((other) => meet(label, other))
      .map(({ text }) => `${label.text} meets ${text || 'a dot'}`),
    ...(leaves(label) ? [`${label.text} leaves the chart`] : []),
  ]);
};

/** In words, each text outside the chart that runs over the page's edge or over other text. */
exports.textFaults = (page) =>
  page.getByTestId('timeline-page').evaluate((scroller) => {
    const column = scroller.querySelector('[data-testid=figures-card]').getBoundingClientRect();
    const wordsOf = (node) =>
      [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return [...range.getClientRects()].map((box) => ({ ...box.toJSON(), word }));
      });
    const words = [...scroller.querySelectorAll('[dir=auto], [dir=auto] *')]
      .filter((text) => !text.closest('[aria-hidden=true], [data-testid$=-marker]'))
      .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text).flatMap(wordsOf));
    const meet = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 3;
    return words.flatMap((one, index) =>
      [
        ...(one.left < column.left || one.right > column.right ? ['leaves the page'] : []),
        ...words.slice(index + 1).flatMap((other) => (meet(one, other) ? `covers ${other.word}` : [])),
      ].map((fault) => `${one.word} ${fault}`),
    );
  });
