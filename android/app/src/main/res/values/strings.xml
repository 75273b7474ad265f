<resources>
    <string name="app_name">NotesQuizLearning</string>
</resources>
