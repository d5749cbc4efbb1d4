type Listener = (event?: unknown) => void

/** The sockets that `io` opened, oldest first. */
export const fakeSockets: ReturnType<typeof createFakeSocket>[] = []

function createFakeSocket(url: string, options: { transports: string[]; auth: (callback: Listener) => void }) {
    const listeners = new Map<string, Listener>()
    const socket = {
        url,
        options,
        isOpen: true,
        on: (eventName: string, listener: Listener) => void listeners.set(eventName, listener),
        disconnect() {
            socket.isOpen = false
        },
        receive: (eventName: string, event?: unknown) => listeners.get(eventName)?.(event),
    }
    return socket
}

/** Replaces `io` of socket.io-client. It opens no connection. */
export function io(...parameters: Parameters<typeof createFakeSocket>) {
    const socket = createFakeSocket(...parameters)
    fakeSockets.push(socket)
    return socket
}
