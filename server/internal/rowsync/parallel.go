package rowsync

import "sync"

// mapInParallel calls convert for each input on every core, and returns both of its results in
// input order. Decoding JSON is most of a push's time outside PostgreSQL.
func mapInParallel[Input, Output, Failure any](inputs []Input, convert func(Input) (Output, Failure)) ([]Output, []Failure) {
	const chunkLength = 32
	outputs, failures := make([]Output, len(inputs)), make([]Failure, len(inputs))
	var group sync.WaitGroup
	for start := 0; start < len(inputs); start += chunkLength {
		group.Go(func() {
			for index := start; index < min(start+chunkLength, len(inputs)); index++ {
				outputs[index], failures[index] = convert(inputs[index])
			}
		})
	}
	group.Wait()
	return outputs, failures
}
