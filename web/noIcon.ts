/** Stands in for the icon font that Paper looks for. Every icon here is lucide's. */
export default () => null;
