/** Returns `elements[index]`, and throws a RangeError when `index` is out of bounds. */
export function getElement<Element>(elements: ArrayLike<Element>, index: number): Element {
  'worklet';
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`Index ${index} is out of bounds for length ${elements.length}`);
  }
  return element;
}
