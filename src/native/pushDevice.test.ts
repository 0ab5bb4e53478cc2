import { createPushDevice } from './pushDevice'

const ABNORMAL_CLOSE = { code: 1006 }

function registerGateway() {
  const sockets = []
  globalThis.WebSocket = jest.fn(url => {
    const socket = { url, send: jest.fn(), close: jest.fn(() => socket.onclose?.({ code: 1000 })) }
    sockets.push(socket)
    return socket
  })
  const { pushGateway } = createPushDevice('https://kushal.test')
  const handleMessage = jest.fn()
  pushGateway.onMessage(handleMessage)
  pushGateway.register('secret-token')
  return { pushGateway, sockets, handleMessage }
}

it('sends the token in the first frame and not in the URL', () => {
  const [socket] = registerGateway().sockets

  socket.onopen()

  expect(socket.url).toBe('wss://kushal.test/push')
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret-token"}')
})

it('passes a frame to the handler', () => {
  const { sockets, handleMessage } = registerGateway()

  sockets[0].onmessage({ data: '{"topic":"bookings","recordId":"booking-1"}' })

  expect(handleMessage).toHaveBeenCalledWith({ topic: 'bookings', recordId: 'booking-1' })
})

it('doubles the reconnection delay up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1)
  const { sockets } = registerGateway()

  const delaysMs = Array.from({ length: 7 }, () => {
    const closedAt = jest.now()
    sockets.at(-1).onclose(ABNORMAL_CLOSE)
    jest.advanceTimersToNextTimer()
    return jest.now() - closedAt
  })

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000])
})

it('cancels a pending reconnection when unregistered', () => {
  const { pushGateway, sockets } = registerGateway()
  sockets[0].onclose(ABNORMAL_CLOSE)

  pushGateway.unregister()
  jest.runAllTimers()

  expect(sockets).toHaveLength(1)
})

it('asks for a refetch in place of reconnecting when the token is rejected', () => {
  const { sockets, handleMessage } = registerGateway()

  sockets[0].onclose({ code: 1008 })
  jest.runAllTimers()

  expect(handleMessage).toHaveBeenCalledWith({ topic: 'all' })
  expect(sockets).toHaveLength(1)
})
