from tests.support.api_user import read_json
from tests.support.reports import get_store_report


async def complete_visit_with_answers(floor, values_by_label):
    await floor.check_in("A")
    up = await floor.create_finished_up()
    question_ids = {question["label"]: question["id"] for question in up["question_snapshot"]}
    values = {"Result": "Lost", **values_by_label}
    answers = [{"question_id": question_ids[label], "value": value} for label, value in values.items()]
    read_json(await floor.reps["A"].post(f"/ups/{up['id']}/outcome", {"answers": answers}))


async def edit_question(floor, current_label, **changes):
    questions = read_json(await floor.manager.get(f"/stores/{floor.store_id}/questions"))
    question_id = next(question["id"] for question in questions if question["label"] == current_label)
    read_json(await floor.manager.patch(f"/questions/{question_id}", changes))


async def get_results_by_label(floor):
    return {question["label"]: question for question in (await get_store_report(floor))["store_details"]["questions"]}


def get_choice_counts(question):
    return {choice["value"]: choice["count"] for choice in question["choices"]}


async def test_share_of_yes_omits_visits_without_an_answer(floor):
    for answers in ({"Write-up?": "yes"}, {"Write-up?": "no"}, {"Write-up?": "no"}, {}):
        await complete_visit_with_answers(floor, answers)

    yes_choice = (await get_results_by_label(floor))["Write-up?"]["choices"][0]

    assert yes_choice == {"value": "yes", "count": 1, "percentage": 33.3}


async def test_number_question_has_an_exact_sum_and_average(floor):
    read_json(await floor.manager.post(f"/stores/{floor.store_id}/questions", {"label": "Gross", "type": "number"}))
    for value in ("0.10", "0.20", "0.20"):
        await complete_visit_with_answers(floor, {"Gross": value})

    question = (await get_results_by_label(floor))["Gross"]

    assert (question["sum"], question["average"]) == ("0.50", "0.17")


async def test_answers_stay_under_the_label_that_was_asked(floor):
    await complete_visit_with_answers(floor, {"Write-up?": "yes"})
    await edit_question(floor, "Write-up?", label="Trade-in?")
    await complete_visit_with_answers(floor, {"Trade-in?": "no"})

    results = await get_results_by_label(floor)

    assert (get_choice_counts(results["Write-up?"]), results["Write-up?"]["is_current"]) == ({"yes": 1, "no": 0}, False)
    assert (get_choice_counts(results["Trade-in?"]), results["Trade-in?"]["is_current"]) == ({"yes": 0, "no": 1}, True)


async def test_removed_option_keeps_its_count(floor):
    await complete_visit_with_answers(floor, {"Result": "Lost"})

    await edit_question(floor, "Result", options=["Sold", "Not sold"])

    assert get_choice_counts((await get_results_by_label(floor))["Result"]) == {"Sold": 0, "Not sold": 0, "Lost": 1}


async def test_changing_the_sold_answer_keeps_past_closing_percentage(floor):
    await complete_visit_with_answers(floor, {"Result": "Sold"})

    await edit_question(floor, "Result", counts_as_sold_value="Coming back")

    assert (await get_store_report(floor))["totals"]["closing_percentage"] == 100.0


async def test_deactivated_question_is_listed_only_with_answers(floor):
    await complete_visit_with_answers(floor, {"Write-up?": "yes"})

    await edit_question(floor, "Write-up?", active=False)
    await edit_question(floor, "Quote given?", active=False)

    assert list(await get_results_by_label(floor)) == ["Test drive or demo?", "Write-up?", "Result"]
