// React's test renderer draws the app, so the native one, which is slow to load, has no views to find.
const renderer = { findNodeHandle: () => null, findHostInstance_DEPRECATED: () => null };

export default renderer;
