/** Areas by name. Each becomes the header messages/<name>.h. */
export default {};
