// socket.io is reached only through the import() of this file, which keeps it out of the first download.
export { io } from 'socket.io-client';
