import { toEscPos } from './escpos';
import { PrintFailure, type NetworkSettings, type Printer } from './printer';

const LIMIT_MS = 5000;

export const reachesNetworkPrinters: boolean = true;

export const networkPrinter = ({ host, port, widthMm }: NetworkSettings): Printer => ({
  async print(receipt) {
    // Expo Go lacks this module, and on iOS importing it there throws. Only this printer needs it.
    const { default: TcpSocket } = await import('react-native-tcp-socket');
    return new Promise((resolve, reject) => {
      const bytes = toEscPos(receipt, widthMm);
      const socket = TcpSocket.createConnection({ host, port }, () => {
        if (socket.destroyed) return;
        socket.write(bytes, undefined, (error) => {
          if (error) return fail();
          clearTimeout(timer);
          socket.end();
          resolve();
        });
      });
      const timer = setTimeout(fail, LIMIT_MS);
      socket.on('error', fail);

      function fail() {
        clearTimeout(timer);
        socket.destroy();
        reject(new PrintFailure('unreachable'));
      }
    });
  },
});
