/** Something that whoever runs the server can put right. The command prints its message, with no stack. */
export class OperatorError extends Error {}
