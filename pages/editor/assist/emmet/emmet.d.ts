// The package ships these types, but its "exports" field hides them.
declare module 'emmet' {
  type Emmet = typeof import('../../../../node_modules/emmet/dist/index');
  const expandAbbreviation: Emmet['default'];
  export default expandAbbreviation;
  export const extract: Emmet['extract'];
  export const markupAbbreviation: Emmet['markupAbbreviation'];
  export const resolveConfig: Emmet['resolveConfig'];
}
