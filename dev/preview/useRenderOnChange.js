import { useEffect, useReducer } from 'react';

export function useRenderOnChange(eventTarget) {
    const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
    useEffect(() => {
        eventTarget.addEventListener('change', requestRender);
        return () => eventTarget.removeEventListener('change', requestRender);
    }, [eventTarget]);
}
