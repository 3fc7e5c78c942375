import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import type {PdfViewProps} from '../../../services/native-views';
import type {FakeFileStorage} from '../../fakes/file-storage';

export function BrowserPdfView({
  uri,
  onPageChange,
  onError,
  style,
  fileStorage,
}: PdfViewProps & {fileStorage: FakeFileStorage}): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [isLoading, setIsLoading] = useState(true);
  const reportError = useEffectEvent(onError);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    scrollerRef.current?.replaceChildren(...canvases);
    onPageChange?.(1, canvases.length);
  });

  useEffect(() => {
    import('./render-pdf-pages')
      .then(({renderPdfPages}) => renderPdfPages(fileStorage.readBytes(uri)))
      .then(
        canvases => showPages(canvases),
        () => reportError(),
      )
      .finally(() => setIsLoading(false));
  }, [fileStorage, uri]);

  function reportVisiblePage(scroller: HTMLDivElement): void {
    const {scrollTop, scrollHeight, clientHeight, childElementCount} = scroller;
    const scrolledFraction = scrollTop / (scrollHeight - clientHeight);
    const pageIndex = Math.round(scrolledFraction * (childElementCount - 1));
    onPageChange?.(pageIndex + 1, childElementCount);
  }

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        role="document"
        aria-label="PDF document"
        aria-busy={isLoading}
        tabIndex={0}
        className="pdf-view"
        onScroll={event => reportVisiblePage(event.currentTarget)}
      />
    </View>
  );
}
