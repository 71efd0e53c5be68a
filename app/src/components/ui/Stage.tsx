import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ stage: { flex: 1 } });

const TopmostContext = createContext<{ content: ReactNode; modalId?: string }>({ content: null });
const ModalsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => undefined);

interface Props {
  /** Stays visible and live above everything. It remounts as modals come and go, so it may hold no state. */
  readonly topmost: ReactNode;
  readonly children: ReactNode;
}

/** What the whole app stands on. */
export function Stage({ topmost, children }: Props): ReactElement {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <View style={styles.stage}>
      {/* First, so that a screen reader and the Tab key reach it first. */}
      {modalIds.length === 0 && topmost}
      <ModalsContext value={setModalIds}>
        <TopmostContext value={{ content: topmost, modalId: modalIds.at(-1) }}>{children}</TopmostContext>
      </ModalsContext>
    </View>
  );
}

/** A modal is a window of its own that nothing can cover, so the last to open draws what must stay on top. */
export function ModalTop(): ReactNode {
  const id = useId();
  const setModalIds = use(ModalsContext);
  const { content, modalId } = use(TopmostContext);
  useLayoutEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((other) => other !== id));
  }, [id, setModalIds]);
  return modalId === id && content;
}
