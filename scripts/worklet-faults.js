// Finds code that would crash a phone's UI thread or take a gesture off it, which a browser runs without complaint.
// The worklets Babel plugin says which functions become worklets; TypeScript says what each of them calls.
const path = require('node:path');
const babel = require('@babel/core');
const ts = require('typescript');

const UI_THREAD_PACKAGES = /node_modules\/(typescript\/lib|react-native-(reanimated|worklets|gesture-handler))\//;
const GESTURE_PACKAGE = /node_modules\/react-native-gesture-handler\//;
/** Worklets gives the UI thread these too. */
const TIMERS = /^(setTimeout|clearTimeout|requestAnimationFrame)$/;
const HANDS_TO_JS = /\b(runOnJS|scheduleOnRN)$/;
const MAY_HOLD_WORKLETS = /worklet|react-native-reanimated|react-native-gesture-handler/;

const descendants = (node, found = []) => {
  found.push(node);
  node.forEachChild((child) => void descendants(child, found));
  return found;
};

const holds = (node, position) => node.getStart() <= position && position < node.end;

const enclosingFunction = (node) => ts.findAncestor(node.parent, ts.isFunctionLike);

/** Where the body of each of the file's worklets starts. */
const workletPositions = ({ text, fileName }) => {
  const { ast } = babel.transformSync(text, {
    filename: fileName,
    configFile: false,
    ast: true,
    code: false,
    parserOpts: { plugins: fileName.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: ['react-native-worklets/plugin'],
  });
  const positions = [];
  babel.traverse(ast, {
    AssignmentExpression({ node: { left }, scope }) {
      if (left.property?.name !== '__workletHash') return;
      const { body } = scope.getBinding(left.object.name).path.node.init;
      positions.push(body.loc.start.index);
    },
  });
  return positions;
};

const workletsIn = (file) => {
  if (!MAY_HOLD_WORKLETS.test(file.text)) return [];
  const functions = descendants(file).filter((node) => ts.isFunctionLike(node) && node.body);
  return workletPositions(file).map((position) => functions.findLast(({ body }) => holds(body, position)));
};

/** The calls that set up a gesture, whether or not they stand in one chain. */
const gestureCallsIn = (file, checker) =>
  descendants(file).filter(
    (node) =>
      ts.isCallExpression(node) &&
      /^(on[A-Z]|runOnJS$)/.test(node.expression.name?.text) &&
      GESTURE_PACKAGE.test(checker.getResolvedSignature(node)?.declaration?.getSourceFile().fileName),
  );

/** One plain callback moves its whole gesture to the JS thread. */
const gestureFaultsOf = ({ expression: { name }, arguments: [argument] }, worklets, checker) => {
  if (name.text === 'runOnJS') return [[name, 'moves its gesture to the JS thread']];
  const signatures = checker.getTypeAtLocation(argument).getCallSignatures();
  const isSound = signatures.length > 0 && signatures.every(({ declaration }) => worklets.has(declaration));
  return isSound ? [] : [[name, 'has a callback that is not a worklet']];
};

const faultsOf = (worklet, worklets, checker) => {
  const isSafe = (signature) => {
    const declaration = signature?.declaration;
    if (!declaration) return false;
    if (UI_THREAD_PACKAGES.test(declaration.getSourceFile().fileName)) return true;
    return Boolean(declaration.body && ts.findAncestor(declaration, (node) => worklets.has(node)));
  };
  const isPlainFunction = (node) => !checker.getTypeAtLocation(node).getCallSignatures().every(isSafe);
  // A worklet copies what it uses at the moment it is defined, and is never hoisted.
  const isDefinedLater = (name) => {
    const symbol = checker.getShorthandAssignmentValueSymbol(name.parent) ?? checker.getSymbolAtLocation(name);
    const declaration = symbol?.valueDeclaration;
    return (
      declaration?.getSourceFile() === worklet.getSourceFile() &&
      (ts.isVariableDeclaration(declaration) || ts.isBindingElement(declaration) || worklets.has(declaration)) &&
      declaration.pos >= worklet.end &&
      enclosingFunction(declaration) === enclosingFunction(worklet)
    );
  };

  return descendants(worklet.body).flatMap((node) => {
    if (ts.isIdentifier(node)) return isDefinedLater(node) ? [[node, 'is defined after the worklet that uses it']] : [];
    if (!ts.isCallExpression(node) && !ts.isNewExpression(node)) return [];
    const callee = node.expression.getText();
    if (!TIMERS.test(callee) && !isSafe(checker.getResolvedSignature(node))) {
      return [[node.expression, 'is not a worklet']];
    }
    if (HANDS_TO_JS.test(callee)) return [];
    return (node.arguments ?? []).filter(isPlainFunction).map((callback) => [callback, 'is not a worklet']);
  });
};

/** Checks the given files, or all of the app. Counts worklets and gesture callbacks, and gives a line for each fault. */
exports.checkWorklets = (fileNames) => {
  const config = ts.parseJsonConfigFileContent(
    ts.readConfigFile('tsconfig.json', ts.sys.readFile).config,
    ts.sys,
    process.cwd(),
  );
  const program = ts.createProgram(fileNames ?? config.fileNames, config.options);
  const checker = program.getTypeChecker();
  const ours = program.getSourceFiles().filter(({ fileName }) => !/node_modules|\.(d\.ts|json)$/.test(fileName));
  const worklets = new Set(ours.flatMap(workletsIn));
  const gestureCalls = ours.flatMap((file) => gestureCallsIn(file, checker));
  const faults = [
    ...[...worklets].flatMap((worklet) => faultsOf(worklet, worklets, checker)),
    ...gestureCalls.flatMap((call) => gestureFaultsOf(call, worklets, checker)),
  ].map(([node, fault]) => {
    const file = node.getSourceFile();
    const { line } = file.getLineAndCharacterOfPosition(node.getStart());
    return `${path.relative('.', file.fileName)}:${line + 1}: ${node.getText()} ${fault}`;
  });
  return { count: worklets.size, callbacks: gestureCalls.length, faults: [...new Set(faults)] };
};
