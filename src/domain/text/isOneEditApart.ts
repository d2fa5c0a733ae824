/** True when one insertion, deletion, substitution or transposition separates the words. */
export const isOneEditApart = (first: string, second: string): boolean => {
  if (first === second) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  const isTransposition =
    first[index] === second[index + 1] &&
    first[index + 1] === second[index] &&
    first.slice(index + 2) === second.slice(index + 2);
  return (
    isTransposition ||
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1)
  );
};
