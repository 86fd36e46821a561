package realtime

import (
	"bufio"
	"net"
	"net/http"
	"sync"
)

const batchBufferBytes = 16 << 10

var batchBufferPool = sync.Pool{New: func() any { return bufio.NewWriterSize(nil, batchBufferBytes) }}

// batchingConn joins the writes between beginBatch and flushBatch, so that several queued frames
// cost one system call. The mutex is needed because the reader goroutine writes control frames.
type batchingConn struct {
	net.Conn
	mutex sync.Mutex
	batch *bufio.Writer
}

func (c *batchingConn) Write(content []byte) (int, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.batch != nil {
		return c.batch.Write(content)
	}
	return c.Conn.Write(content)
}

func (c *batchingConn) beginBatch() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.batch = batchBufferPool.Get().(*bufio.Writer)
	c.batch.Reset(c.Conn)
}

func (c *batchingConn) flushBatch() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	err := c.batch.Flush()
	c.batch.Reset(nil)
	batchBufferPool.Put(c.batch)
	c.batch = nil
	return err
}

// batchingResponse hands the upgrader a batchingConn.
type batchingResponse struct {
	http.ResponseWriter
	conn *batchingConn
}

func (r *batchingResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, buffers, err := http.NewResponseController(r.ResponseWriter).Hijack()
	r.conn = &batchingConn{Conn: conn}
	return r.conn, buffers, err
}
