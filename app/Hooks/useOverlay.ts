import { type RefObject, useEffect, useRef } from 'react';
import { BackHandler, type HostInstance, Keyboard } from 'react-native';

import { useOverlayStore } from '@Contexts/OverlayContext';
import { useServices } from '@Contexts/ServicesContext';

/** Exceeds the transition: a screen reader ignores an element that is off screen or hidden. */
const FOCUS_DELAY_MS = 400;

/**
 * Makes a sheet or drawer modal: Android back closes it, and it takes and returns the screen
 * reader's focus. Returns the ref for the element that takes the focus.
 */
export function useOverlay(isOpen: boolean, onClose: () => void): RefObject<HostInstance | null> {
  const { accessibility } = useServices();
  const store = useOverlayStore();
  const titleRef = useRef<HostInstance>(null);
  const onCloseRef = useRef(onClose);

  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  useEffect(() => {
    if (!isOpen) return;
    const overlay = { onClose: () => onCloseRef.current() };
    const openerRef = store.getState().pressedControlRef;

    function scheduleFocus(elementRef: RefObject<HostInstance | null> | null): void {
      const { overlays } = store.getState();
      setTimeout(() => {
        const isSuperseded = store.getState().overlays !== overlays;
        if (!isSuperseded && elementRef?.current) accessibility.focusElement(elementRef.current);
      }, FOCUS_DELAY_MS);
    }

    Keyboard.dismiss();
    store.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
    scheduleFocus(titleRef);
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      overlay.onClose();
      return true;
    });

    return () => {
      backSubscription.remove();
      store.setState(({ overlays }) => ({
        overlays: overlays.filter((other) => other !== overlay),
        // An overlay that replaces this one returns the focus to the same control.
        pressedControlRef: openerRef,
      }));
      scheduleFocus(openerRef);
    };
  }, [accessibility, isOpen, store]);

  return titleRef;
}
