/** A choice that this browser remembers, unless it blocks storage. */
const rememberedSwitch = (name: string, atFirst: boolean) => {
  const key = `crownline.crew.${name}`;
  let isOn = atFirst;
  try {
    isOn = (localStorage.getItem(key) ?? String(atFirst)) === "true";
  } catch {}
  return {
    isOn: (): boolean => isOn,
    toggle(): void {
      isOn = !isOn;
      try {
        localStorage.setItem(key, String(isOn));
      } catch {}
    },
  };
};

export const inFeet = rememberedSwitch("feet", navigator.language === "en-US");
export const windsOpen = rememberedSwitch("winds", matchMedia("(min-width: 900px)").matches);
