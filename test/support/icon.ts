// Stands in for every icon. They are decoration, and drawing them is a tenth of a screen test.
export default 'Icon';
