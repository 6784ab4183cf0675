package rowsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"storypole/server/internal/testkit"
)

func TestEarlierTimerStopsAtTheStartOfTheLaterOne(t *testing.T) {
	earlier, later := testkit.NewTimer(0).With(object{"breakMinutes": 10.0}), testkit.NewTimer(45)
	stopped := earlier.With(object{"endAt": testkit.FormatMinute(45), "minutes": 35.0, "running": false})
	for name, order := range map[string][]testkit.Row{"earlier first": {earlier, later}, "later first": {later, earlier}} {
		t.Run(name, func(t *testing.T) {
			client := pushSeparately(t, order[0], order[1].BuildInsert())

			assert.ElementsMatch(t, []testkit.Row{stopped, later}, client.PullAll())
		})
	}
}

func TestThreeTimersDoNotOverlap(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	first, second, third := testkit.NewTimer(0), testkit.NewTimer(20), testkit.NewTimer(50)

	client.InsertRows(third, first, second)

	assert.Equal(t, 20.0, client.PullFields(first)["minutes"])
	assert.Equal(t, 30.0, client.PullFields(second)["minutes"])
	assert.Equal(t, third.Fields, client.PullFields(third))
}

func TestTimerStoppedAfterMoreThanADayKeepsItsTimesWithZeroMinutes(t *testing.T) {
	forgotten := testkit.NewTimer(0)

	client := pushSeparately(t, forgotten, testkit.NewTimer(30*60).BuildInsert())

	assert.Equal(t, forgotten.With(object{"endAt": testkit.FormatMinute(30 * 60), "running": false}).Fields, client.PullFields(forgotten))
}

func TestDeletedTimerStopsNoOther(t *testing.T) {
	timer, deleted := testkit.NewTimer(0), testkit.NewTimer(10)

	client := pushSeparately(t, timer, deleted.BuildDelete(11))

	assert.Equal(t, timer.Fields, client.PullFields(timer))
}

func TestDevicesOwnStopReplacesTheServersStop(t *testing.T) {
	timer := testkit.NewTimer(0)
	stop := timer.BuildEdit(30, object{"endAt": testkit.FormatMinute(30), "minutes": 30.0, "running": false})

	client := pushSeparately(t, timer, testkit.NewTimer(45).BuildInsert(), stop)

	assert.Equal(t, 30.0, client.PullFields(timer)["minutes"])
}
