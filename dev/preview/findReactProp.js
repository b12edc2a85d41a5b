/**
 * Returns the prop `name` of the nearest component that rendered the DOM `element`, or undefined.
 * react-native-web drops props that only a phone honors, so they can be read only from React's tree.
 */
export function findReactProp(element, name) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = element[fiberKey]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
    fiber = fiber.return;
  }
  return undefined;
}
