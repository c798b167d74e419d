/** An element of index.html. */
export const part = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no #${id}.`);
  return element;
};

/** Text that is already there is left alone, so it stays selected and is not read aloud again. */
export const write = (id: string, text: string): void => {
  if (part(id).textContent !== text) part(id).textContent = text;
};

export const show = (id: string, isShown: boolean): void =>
  void part(id).toggleAttribute("hidden", !isShown);

export const onPress = (id: string, act: () => unknown): void =>
  part(id).addEventListener("click", act);

export const iconMarkup = (name: string, style = ""): string =>
  `<svg aria-hidden="true" style="${style}"><use href="#icon-${name}"/></svg>`;
