import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSetting } from '../../context/ServicesContext';
import { resolveToolOptions } from '../createToolState';

export function useActiveTool(editor) {
  const tool = useStore(editor.state, editor.getTool);
  const [toolOptions] = useSetting('toolOptions');
  const options = useMemo(() => resolveToolOptions(tool, toolOptions), [tool, toolOptions]);
  return { tool, options };
}
