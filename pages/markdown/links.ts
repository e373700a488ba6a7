import {percentDecode} from '../../src/domain/references/addresses';

function scrollToAnchor(hash: string) {
  const id = percentDecode(hash.slice(1));
  const target =
    id === ''
      ? document.body
      : (document.getElementById(id) ?? document.getElementsByName(id)[0]);
  // scrollIntoView would move the app around the frame as well.
  scrollBy(0, target ? target.getBoundingClientRect().top - 12 : 0);
}

/** No link navigates: anchors scroll, and any other address is only reported. */
export function holdLinks(onLink: (address: string) => void) {
  const hold = (event: MouseEvent) => {
    const link = event.target instanceof Element && event.target.closest('a');
    if (link) {
      event.preventDefault();
      const address = link.getAttribute('href');
      if (address?.startsWith('#')) {
        scrollToAnchor(address);
      } else if (address) {
        onLink(address);
      }
    }
  };
  addEventListener('click', hold, true);
  addEventListener('auxclick', hold, true);
}
