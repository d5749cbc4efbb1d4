export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts each operation when the preceding one has settled. */
export function createSerialQueue(): SerialQueue {
    let tail: Promise<unknown> = Promise.resolve()
    return (operation) => {
        const result = tail.then(operation)
        tail = result.catch(() => undefined)
        return result
    }
}
