// Runs a phone's release bundle in Node. It stands for React Native's own native side: a view tree
// with no layout, touches, timers and the few core modules that the app reaches.
import vm from 'node:vm';
import { nativeModulesOf } from './device';

const ROOT_TAG = 1;
const FRAME_MS = 16;

/** A module whose other methods do nothing. */
const quiet = (constants = {}, methods = {}) =>
  new Proxy(
    { getConstants: () => constants, ...methods },
    { get: (target, name) => target[name] ?? (() => {}) },
  );

function coreModules({ later }, errors) {
  return {
    PlatformConstants: quiet({ Version: 35, reactNativeVersion: { major: 0, minor: 86 } }),
    SourceCode: quiet({ scriptURL: null }),
    StatusBarManager: quiet({ HEIGHT: 24 }),
    NativeMicrotasksCxx: { queueMicrotask },
    AppState: quiet(
      { initialAppState: 'active' },
      { getCurrentAppState: answer => later(() => answer({ app_state: 'active' })) },
    ),
    AccessibilityInfo: quiet({}, { isReduceMotionEnabled: answer => later(() => answer(false)) }),
    ExceptionsManager: quiet({}, { reportException: ({ message }) => errors.push(message) }),
    NativeReactNativeFeatureFlagsCxx: quiet(),
    DeviceEventManager: quiet(),
    NativeAnimatedModule: quiet(),
    NativeDOMCxx: quiet(),
    SoundManager: quiet(),
    ImageLoader: quiet({}, { getSize: () => later(() => ({ width: 2, height: 1 })) }),
  };
}

function createViewTree(onCommit) {
  const tree = { roots: [], dispatch: null };
  const withProps = (node, props) => ({ ...node, props: { ...node.props, ...props } });
  tree.manager = quiet(
    {},
    {
      createNode: (tag, name, _, props, handle) => ({ tag, name, props, handle, children: [] }),
      cloneNodeWithNewProps: withProps,
      cloneNodeWithNewChildren: node => ({ ...node, children: [] }),
      cloneNodeWithNewChildrenAndProps: (node, props) =>
        withProps({ ...node, children: [] }, props),
      createChildSet: () => [],
      appendChild: (parent, child) => parent.children.push(child),
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_, roots) => onCommit((tree.roots = roots)),
      registerEventHandler: dispatch => (tree.dispatch = dispatch),
    },
  );
  return tree;
}

const flatten = nodes => nodes.flatMap(node => [node, ...flatten(node.children)]);

/** Timers that move only when told to, so that the counts never depend on the machine's speed. */
function createTimers() {
  const timers = new Map();
  let [now, lastId] = [0, 0];
  const add = (job, delay = 0, period = null) => {
    timers.set(++lastId, { job, due: now + delay, period });
    return lastId;
  };
  const clear = id => timers.delete(id);
  return {
    globals: {
      setTimeout: (job, delay) => add(job, delay),
      setInterval: (job, period) => add(job, period, period),
      requestAnimationFrame: job => add(() => job(now), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
      nativePerformanceNow: () => now,
    },
    advance: ms => (now += ms),
    /** Gives whether a timer was due. */
    runOne() {
      const [id, timer] = [...timers].find(([, { due }]) => due <= now) ?? [];
      if (timer?.period) {
        timer.due += timer.period;
      } else {
        clear(id);
      }
      timer?.job();
      return timer !== undefined;
    },
  };
}

/**
 * Starts the app. `trips` lists the calls that a native half answers later, `modules` the ids of
 * the modules evaluated, and `onCommit` hears of each new view tree.
 */
export function startBundle(script, device, onCommit = () => {}) {
  const timers = createTimers();
  const tree = createViewTree(() => onCommit(app));
  const errors = [];
  const app = {
    trips: [],
    modules: [],
    text: () =>
      flatten(tree.roots)
        .map(({ props }) => props?.text)
        .join(''),
    /** The last match, since covered screens stay in the tree. */
    find: isWanted => flatten(tree.roots).findLast(({ props }) => props && isWanted(props)),

    /** Lets this much time pass, in frames, with all the work that falls in it. */
    async wait(ms) {
      for (let passed = 0; passed < ms; passed += FRAME_MS) {
        do {
          await device.later();
        } while (timers.runOne() || device.busy > 0);
        timers.advance(FRAME_MS);
      }
      if (errors.length > 0) {
        throw new Error(`The bundle failed: ${errors.join('\n')}`);
      }
    },

    tap({ tag, handle }) {
      const touch = { identifier: 0, target: tag, pageX: 1, pageY: 1, timestamp: 1 };
      const event = { ...touch, changedTouches: [touch] };
      tree.dispatch(handle, 'topTouchStart', { ...event, touches: [touch] });
      tree.dispatch(handle, 'topTouchEnd', { ...event, touches: [] });
    },
  };

  const counted = (moduleName, module) =>
    new Proxy(module, {
      get: (target, name) =>
        typeof target[name] !== 'function'
          ? target[name]
          : (...args) => {
              const answer = target[name](...args);
              if (answer instanceof Promise) {
                app.trips.push(`${moduleName}.${name}`);
              }
              return answer;
            },
    });

  const context = vm.createContext({
    ...timers.globals,
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeFabricUIManager: tree.manager,
    nativeLoggingHook: (message, level) => level >= 3 && errors.push(message),
    __nativeComponentRegistry__hasComponent: () => true,
  });
  const runtime = vm.runInContext('globalThis', context);
  const modules = { ...coreModules(device, errors), ...nativeModulesOf(device, runtime) };
  context.nativeModuleProxy = Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [name, counted(name, module)]),
  );

  // Metro's runtime sets __d, through which each module hands in its code.
  let define;
  Object.defineProperty(context, '__d', {
    set: metroDefine => (define = metroDefine),
    get:
      () =>
      (evaluate, id, ...rest) =>
        define((...args) => app.modules.push(id) && evaluate(...args), id, ...rest),
  });

  script.runInContext(context);
  runtime.RN$AppRegistry.runApplication('Desyatka', { rootTag: ROOT_TAG, fabric: true });
  return app;
}
