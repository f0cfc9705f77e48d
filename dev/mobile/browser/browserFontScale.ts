import { Dimensions, type TextProps } from 'react-native';
import type { DeviceControls } from './simulatedDevice';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface ReactFiber {
  memoizedProps: ScalingProps | null;
  return: ReactFiber | null;
}

/** `public/index.html` prefers each `--scaled-` property to the inline value. */
const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** react-native-web drops these props, so only the React fiber of `element` has them. */
function findScalingProps(element: HTMLElement): ScalingProps | null {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as ReactFiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier !== undefined) return fiber.memoizedProps;
  }
  return null;
}

function scaleElement(element: HTMLElement, fontScale: number): void {
  const props = findScalingProps(element);
  if (!props || props.allowFontScaling === false) return;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  for (const property of SCALED_PROPERTIES) {
    const value = element.style.getPropertyValue(property);
    if (value) element.style.setProperty(`--scaled-${property}`, `calc(${value} * ${multiplier})`);
  }
}

/** Applies `fontScale` to each text and input as a phone does, up to its `maxFontSizeMultiplier`. */
export function startFontScaling(controls: DeviceControls): void {
  function scaleAllElements(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      scaleElement(element, controls.getState().fontScale);
    }
  }

  const observer = new MutationObserver(scaleAllElements);

  // react-native-web resets `fontScale` to 1 at each resize. This listener precedes the app's.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = controls.getState().fontScale;
  });

  function applyFontScale(): void {
    // The first `get` also resets it, so it must precede the event.
    Dimensions.get('window');
    visualViewport?.dispatchEvent(new Event('resize'));
    scaleAllElements();
    if (controls.getState().fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  }

  applyFontScale();
  controls.subscribe(({ fontScale }, previous) => {
    if (fontScale !== previous.fontScale) applyFontScale();
  });
}
